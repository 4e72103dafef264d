export interface ClockFieldProps {
  /** `YYYY-MM-DDTHH:mm`, with no zone. */
  value: string;
  onChange: (value: string) => void;
}
