/** Joins the non-empty `details` of a subtitle, as in `9–13 Mar · Round 2`. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
