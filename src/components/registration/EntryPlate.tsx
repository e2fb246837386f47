import type { RegistrationSummary } from '../../api/generated/endpoints';
import { IconTile, NumberPlate } from '../ui';

/** The assigned number in the category's colour, or the requested one in grey. */
export function EntryPlate({ registration }: { registration: RegistrationSummary }) {
  const { raceNumber, requestedNumber, categoryColour } = registration;
  if (raceNumber !== null) return <NumberPlate raceNumber={raceNumber} color={categoryColour} />;
  if (requestedNumber !== null) return <NumberPlate raceNumber={requestedNumber} />;
  return <IconTile icon="document-text-outline" tone="neutral" />;
}
