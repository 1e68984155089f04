import { type ComponentType } from 'react';

export interface AdSlotProps {
  /** The user allows personalised ads. Without it, a slot must not identify or track them. */
  consent: boolean;
}

/** A banner. It is mounted for free users only, and is given nothing from the ledger. */
export type AdSlot = ComponentType<AdSlotProps>;
