import { useFormatter } from "@/hooks/useFormatter";

/** Returns the function that builds the options of a plural string that shows `formattedCount`. */
export function useCountOptions(): (count: number) => {
  count: number;
  formattedCount: string;
} {
  const { formatNumber } = useFormatter();
  return (count) => ({ count, formattedCount: formatNumber(count) });
}
