import type { SeasonNote } from '@lapel/domain/contracts/trips';
import type { StyledOutfit } from '@lapel/domain/stylist/results';
import type { TripTip, Warning } from '@lapel/domain/trips/results';
import type { SeasonNoteInput } from '@lapel/domain/trips/seasonNote';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface TripAdvice {
    /** The hash of the documents that the advice was computed from. */
    sourceHash: number;
    forecastFetchedAt: number | null;
    tips: TripTip[];
    warnings: Warning[];
}

export interface StoredSeasonNote extends SeasonNote {
    input: SeasonNoteInput;
}

/** The latest answers by trip id, kept so that a trip opens offline. */
interface TripsState {
    advice: Record<string, TripAdvice | undefined>;
    seasonNotes: Record<string, StoredSeasonNote | undefined>;
}

const initialState: TripsState = { advice: {}, seasonNotes: {} };

type TripAction<Payload> = PayloadAction<Payload & { tripId: string }>;

export const tripsSlice = createSlice({
    name: 'trips',
    initialState,
    reducers: {
        adviceReceived(state, { payload }: TripAction<{ advice: TripAdvice }>) {
            state.advice[payload.tripId] = payload.advice;
        },
        seasonNoteReceived(state, { payload }: TripAction<{ note: StoredSeasonNote }>) {
            state.seasonNotes[payload.tripId] = payload.note;
        },
        tipOutfitSwapped(state, { payload }: TripAction<{ tipId: string; outfit: StyledOutfit }>) {
            const tip = state.advice[payload.tripId]?.tips.find(({ id }) => id === payload.tipId);
            if (tip !== undefined) {
                tip.outfit = payload.outfit;
                tip.tip = null;
            }
        },
        tripClosed(state, { payload }: TripAction<object>) {
            state.advice[payload.tripId] = undefined;
            state.seasonNotes[payload.tripId] = undefined;
        },
    },
});

export const { adviceReceived, seasonNoteReceived, tipOutfitSwapped, tripClosed } =
    tripsSlice.actions;
