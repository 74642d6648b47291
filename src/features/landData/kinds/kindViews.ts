import type { ComponentType } from 'react';

import type { Field } from '@domain/fields/field';
import type { PayloadByKind, SnapshotKind } from '@domain/snapshots/payloads';

export interface PayloadProps<Kind extends SnapshotKind> {
  payload: PayloadByKind[Kind];
  field: Field;
}

/** The parts of a data card and of its detail screen that differ by kind. */
export interface KindViews<Kind extends SnapshotKind> {
  HeadlineTag?: ComponentType<PayloadProps<Kind>>;
  CardGraphic: ComponentType<PayloadProps<Kind>>;
  /** Replaces `CardGraphic` on the detail screen. */
  DetailGraphic: ComponentType<PayloadProps<Kind>>;
  /** Rendered below the first card of the detail screen. */
  Sections: ComponentType<PayloadProps<Kind>>;
}
