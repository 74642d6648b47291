export { ArcGauge } from './ArcGauge';
export { BarList } from './BarList';
export { ChartFrame } from './ChartFrame';
export { ColorSwatch } from './ColorSwatch';
export { ColumnChart } from './ColumnChart';
export { DonutChart } from './DonutChart';
export { ShareBar, StackedBar } from './StackedBar';
export { StepScale } from './StepScale';
export { TrendChart, type TrendPoint } from './TrendChart';
