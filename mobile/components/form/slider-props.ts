/** An integer slider. */
export interface SliderProps {
  label: string;
  min: number;
  max: number;
  value: number;
  /** `value` with its unit, for screen readers. */
  valueText: string;
  onChange: (value: number) => void;
}
