import type { SeriesPoint } from './metrics';

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The scale maps the range of `values` to 0..1, and returns `fallback` when all of them are equal. */
function createScale(values: number[]) {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value: number, fallback: number) => (span === 0 ? fallback : (value - min) / span);
}

/** The horizontal axis is proportional to time. Points that all share one date are spread evenly. */
export function plotSeries(series: SeriesPoint[], { left, right, top, bottom }: PlotArea) {
  const scaleTime = createScale(series.map(({ date }) => Date.parse(date)));
  const scaleValue = createScale(series.map(({ value }) => value));
  return series.map(({ date, value }, index) => ({
    x: left + (right - left) * scaleTime(Date.parse(date), index / Math.max(series.length - 1, 1)),
    y: bottom - (bottom - top) * scaleValue(value, 0.5),
  }));
}
