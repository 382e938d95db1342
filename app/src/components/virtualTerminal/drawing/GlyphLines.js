import { Fragment } from 'react';
import { Rect, Text } from 'react-native-svg';
import { fonts } from '../../../theme/theme';

// Metrics of Roboto Mono. Accented capitals and descenders just fit into a cell.
const ADVANCE_PER_EM = 0.6;
const EM_PER_CELL_HEIGHT = 0.9;
const BASELINE_PER_CELL_HEIGHT = 0.81;
const RULE_PER_CELL_HEIGHT = 1 / 16;
const NO_BREAK_SPACE = '\u00a0';

function selectFontFamily({ isBold, isItalic }) {
  if (isBold) return isItalic ? fonts.monoBoldItalic : fonts.monoBold;
  return isItalic ? fonts.monoItalic : fonts.mono;
}

/**
 * Draws laid-out lines inside an Svg. Every glyph has its own x coordinate, so neither a
 * platform's text engine nor a fallback glyph can move the following ones out of their cells.
 */
export function GlyphLines({ lines, font, color }) {
  const { cellWidth, cellHeight } = font;
  const fontSize = cellHeight * EM_PER_CELL_HEIGHT;
  const advance = fontSize * ADVANCE_PER_EM;
  const ruleHeight = Math.max(1, cellHeight * RULE_PER_CELL_HEIGHT);
  const renderRule = ({ x, y, width }, offset) => (
    <Rect x={x} y={y + offset} width={width} height={ruleHeight} fill={color} />
  );
  return lines.map((line, lineIndex) => (
    <Fragment key={lineIndex}>
      <Text
        transform={[cellWidth / advance, 0, 0, 1, line.x, line.y]}
        x={line.characters.map((_, index) => (index * advance).toFixed(2)).join(' ')}
        y={[cellHeight * BASELINE_PER_CELL_HEIGHT]}
        fill={color}
        fontFamily={selectFontFamily(font)}
        fontSize={fontSize}
      >
        {line.characters.join('').replace(/ /g, NO_BREAK_SPACE)}
      </Text>
      {font.isUnderlined && renderRule(line, cellHeight - ruleHeight)}
      {font.isCrossedOut && renderRule(line, (cellHeight - ruleHeight) / 2)}
    </Fragment>
  ));
}
