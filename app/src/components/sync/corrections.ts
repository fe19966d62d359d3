import type { RecordOf, RecordType } from '@coachfit/core';
import type { ComponentType } from 'react';

export interface CorrectionProps<Type extends RecordType> {
  /** What the patient entered. Saving under the same id settles the refusal. */
  typed: RecordOf<Type>;
  onClose(): void;
}

export interface Correction<Type extends RecordType> {
  /** One line that tells the patient which record this is. */
  Summary: ComponentType<{ typed: RecordOf<Type> }>;
  /** The record's edit sheet, already open. Without one, it can only be sent again or discarded. */
  Editor?: ComponentType<CorrectionProps<Type>>;
}

/** How an area shows and reopens its records after the server has refused them. */
export type Corrections = { [Type in RecordType]?: Correction<Type> };
