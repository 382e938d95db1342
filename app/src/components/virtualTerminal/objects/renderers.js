import { ObjectType } from '../../../isobus/virtualTerminal/objects/objectType';
import { ArchedBarGraphView, LinearBarGraphView, MeterView } from './gaugeViews';
import { InputBooleanView, InputListView, InputNumberView, InputStringView } from './inputViews';
import { ButtonView, KeyView } from './keyViews';
import { GraphicsContextView, PictureView, ScaledGraphicView } from './pictureViews';
import { EllipseView, LineView, PolygonView, RectangleView } from './shapeViews';
import {
  AnimationView,
  AuxiliaryDesignatorView,
  ContainerView,
  ExternalPointerView,
  ListItemView,
  PanelView,
  PointerView,
  WindowMaskView,
} from './structureViews';
import { NumberView, StringView } from './textViews';

/** The component that draws each object type, given `object` and `frame`. */
export const RENDERERS = {
  [ObjectType.WORKING_SET]: PanelView,
  [ObjectType.DATA_MASK]: PanelView,
  [ObjectType.ALARM_MASK]: PanelView,
  [ObjectType.CONTAINER]: ContainerView,
  [ObjectType.KEY]: KeyView,
  [ObjectType.BUTTON]: ButtonView,
  [ObjectType.INPUT_BOOLEAN]: InputBooleanView,
  [ObjectType.INPUT_STRING]: InputStringView,
  [ObjectType.INPUT_NUMBER]: InputNumberView,
  [ObjectType.INPUT_LIST]: InputListView,
  [ObjectType.OUTPUT_STRING]: StringView,
  [ObjectType.OUTPUT_NUMBER]: NumberView,
  [ObjectType.OUTPUT_LIST]: ListItemView,
  [ObjectType.OUTPUT_LINE]: LineView,
  [ObjectType.OUTPUT_RECTANGLE]: RectangleView,
  [ObjectType.OUTPUT_ELLIPSE]: EllipseView,
  [ObjectType.OUTPUT_POLYGON]: PolygonView,
  [ObjectType.OUTPUT_METER]: MeterView,
  [ObjectType.OUTPUT_LINEAR_BAR_GRAPH]: LinearBarGraphView,
  [ObjectType.OUTPUT_ARCHED_BAR_GRAPH]: ArchedBarGraphView,
  [ObjectType.PICTURE_GRAPHIC]: PictureView,
  [ObjectType.SCALED_GRAPHIC]: ScaledGraphicView,
  [ObjectType.GRAPHICS_CONTEXT]: GraphicsContextView,
  [ObjectType.ANIMATION]: AnimationView,
  [ObjectType.OBJECT_POINTER]: PointerView,
  [ObjectType.EXTERNAL_OBJECT_POINTER]: ExternalPointerView,
  [ObjectType.WINDOW_MASK]: WindowMaskView,
  [ObjectType.AUXILIARY_FUNCTION_1]: PanelView,
  [ObjectType.AUXILIARY_FUNCTION_2]: PanelView,
  [ObjectType.AUXILIARY_INPUT_1]: PanelView,
  [ObjectType.AUXILIARY_INPUT_2]: PanelView,
  [ObjectType.AUXILIARY_CONTROL_DESIGNATOR]: AuxiliaryDesignatorView,
};
