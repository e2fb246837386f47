import type { Control } from 'react-hook-form';

import type { EntryValues } from '../../../store/registrationDraftsSlice';
import type { EntryContext } from './entryValues';

export interface StepProps {
  control: Control<EntryValues>;
  context: EntryContext;
}
