import { FunctionCode } from '../functionCode';
import { readInt16, readUint16 } from '../messageBytes';
import { MacroEvent, ObjectType } from '../objects/objectType';
import { applyChange, hasAttribute, isValidValue, replaceItem } from './applyChange';
import { echoCommand } from './echoCommand';
import { INVALID_OBJECT, INVALID_PARAMETER, OTHER_ERROR } from './errorBits';

export const CHILD_POSITION_BYTE_COUNT = 9;
const ZERO_LOCATION_CHANGE = 127;
const HideShowError = { INVALID_OBJECT: 0x02, INVALID_COMMAND: 0x04 };
const ChildError = { INVALID_PARENT: 0x01, INVALID_CHILD: 0x02 };

const readSize = (data) => ({ width: readUint16(data, 3), height: readUint16(data, 5) });
const wrapToInt16 = (value) => (value << 16) >> 16;

function hideOrShowObject(workingSet, data) {
  const container = workingSet.pool.getObjectOfType(readUint16(data, 1), ObjectType.CONTAINER);
  if (!container) return HideShowError.INVALID_OBJECT;
  if (data[3] > 1) return HideShowError.INVALID_COMMAND;
  const isShown = data[3] === 1;
  return applyChange(
    workingSet,
    container,
    { hidden: isShown ? 0 : 1 },
    isShown ? MacroEvent.SHOW : MacroEvent.HIDE,
  );
}

/** Moves every occurrence of the child in its parent. */
function moveChild(workingSet, data, getPosition, macroEvent) {
  const parent = workingSet.pool.getObject(readUint16(data, 1));
  const id = readUint16(data, 3);
  if (!parent) return ChildError.INVALID_PARENT;
  if (!workingSet.pool.getObject(id)) return ChildError.INVALID_CHILD;
  if (!parent.children.some((child) => child.id === id)) return ChildError.INVALID_PARENT;
  const children = parent.children.map((child) =>
    child.id === id ? { id, ...getPosition(child) } : child,
  );
  return applyChange(workingSet, parent, { children }, macroEvent);
}

function changeChildLocation(workingSet, data) {
  const getPosition = ({ x, y }) => ({
    x: wrapToInt16(x + data[5] - ZERO_LOCATION_CHANGE),
    y: wrapToInt16(y + data[6] - ZERO_LOCATION_CHANGE),
  });
  return moveChild(workingSet, data, getPosition, MacroEvent.CHANGE_CHILD_LOCATION);
}

function changeChildPosition(workingSet, data) {
  if (data.length < CHILD_POSITION_BYTE_COUNT) return OTHER_ERROR;
  const position = { x: readInt16(data, 5), y: readInt16(data, 7) };
  return moveChild(workingSet, data, () => position, MacroEvent.CHANGE_CHILD_POSITION);
}

function changeSize(workingSet, data) {
  const object = workingSet.pool.getObject(readUint16(data, 1));
  if (!hasAttribute(object, 'width')) return INVALID_OBJECT;
  const size = readSize(data);
  const changes = hasAttribute(object, 'height') ? size : { width: size.width };
  return applyChange(workingSet, object, changes, MacroEvent.CHANGE_SIZE);
}

function changeEndPoint(workingSet, data) {
  const line = workingSet.pool.getObjectOfType(readUint16(data, 1), ObjectType.OUTPUT_LINE);
  if (!line) return INVALID_OBJECT;
  const lineDirection = data[7];
  if (!isValidValue(workingSet.pool, line, 'lineDirection', lineDirection))
    return INVALID_PARAMETER;
  return applyChange(
    workingSet,
    line,
    { ...readSize(data), lineDirection },
    MacroEvent.CHANGE_END_POINT,
  );
}

function changePolygonPoint(workingSet, data) {
  const polygon = workingSet.pool.getObjectOfType(readUint16(data, 1), ObjectType.OUTPUT_POLYGON);
  if (!polygon) return INVALID_OBJECT;
  if (data[3] >= polygon.points.length) return INVALID_PARAMETER;
  const points = replaceItem(polygon.points, data[3], {
    x: readUint16(data, 4),
    y: readUint16(data, 6),
  });
  return applyChange(workingSet, polygon, { points }, MacroEvent.CHANGE_ATTRIBUTE);
}

function changePolygonScale(workingSet, data) {
  const polygon = workingSet.pool.getObjectOfType(readUint16(data, 1), ObjectType.OUTPUT_POLYGON);
  if (!polygon) return INVALID_OBJECT;
  const size = readSize(data);
  const scaleCoordinate = (value, key) =>
    polygon[key] === 0 ? value : Math.round((value * size[key]) / polygon[key]);
  const points = polygon.points.map(({ x, y }) => ({
    x: scaleCoordinate(x, 'width'),
    y: scaleCoordinate(y, 'height'),
  }));
  return applyChange(workingSet, polygon, { ...size, points }, MacroEvent.CHANGE_SIZE);
}

export const LAYOUT_COMMANDS = {
  [FunctionCode.HIDE_SHOW_OBJECT]: echoCommand(4, hideOrShowObject),
  [FunctionCode.CHANGE_CHILD_LOCATION]: echoCommand(5, changeChildLocation),
  [FunctionCode.CHANGE_CHILD_POSITION]: echoCommand(5, changeChildPosition),
  [FunctionCode.CHANGE_SIZE]: echoCommand(3, changeSize),
  [FunctionCode.CHANGE_END_POINT]: echoCommand(3, changeEndPoint),
  [FunctionCode.CHANGE_POLYGON_POINT]: echoCommand(3, changePolygonPoint),
  [FunctionCode.CHANGE_POLYGON_SCALE]: echoCommand(7, changePolygonScale),
};
