import { Path } from 'react-native-svg';
import {
  traceArchedBarGraph,
  traceLinearBarGraph,
  traceMeter,
} from '../../../isobus/virtualTerminal/presentation/gauges';
import { useCanvas } from '../drawing/canvasContext';
import { useValue } from '../drawing/poolHooks';
import { VectorSurface } from '../drawing/primitives';

function createGaugeView(traceGauge) {
  return function GaugeView({ object, frame }) {
    const { colors } = useCanvas();
    const value = useValue(object.variableId, object.value);
    const targetValue = useValue(object.targetVariableId, object.targetValue);
    return (
      <VectorSurface frame={frame}>
        {traceGauge(object, value, targetValue).map(({ path, colorIndex, strokeWidth }, index) => (
          <Path
            key={index}
            d={path}
            fill={strokeWidth ? 'none' : colors.styles[colorIndex]}
            stroke={strokeWidth ? colors.styles[colorIndex] : 'none'}
            strokeWidth={strokeWidth}
          />
        ))}
      </VectorSurface>
    );
  };
}

export const MeterView = createGaugeView(traceMeter);
export const ArchedBarGraphView = createGaugeView(traceArchedBarGraph);
export const LinearBarGraphView = createGaugeView(traceLinearBarGraph);
