import type { Factor } from '../../../outfits/outfit';
import type { Flaw } from '../../factors/rules';
import type { Needs } from '../../needs/needs';
import type { Layout } from '../../pieces/layout';
import type { Piece } from '../../pieces/piece';
import type { MessageId } from '../messages/en';
import type { TemplateParameters } from '../template';
import type { Writer } from '../writer';

/** A statement that has been checked to be true of one outfit. */
export interface Claim {
    factor: Factor;
    id: MessageId;
    parameters: TemplateParameters;
    /** From 0 to 1: how much a person would want to be told. */
    salience: number;
}

/** What a claim is checked against. */
export interface Subject {
    layout: Layout;
    /** The pieces that an onlooker sees: all but a top under a pullover, and shoes at home. */
    visiblePieces: Piece[];
    needs: Needs;
    writer: Writer;
    /** Whether one of the factor's flaws, or the given flaw, is large enough to notice. */
    hasFlaw(factorOrFlaw: Factor | Flaw): boolean;
}

export type AddClaim = (id: MessageId, salience: number, parameters: TemplateParameters) => void;

/** Calls `addClaim` for each statement about one factor that holds. */
export type ClaimFinder = (subject: Subject, addClaim: AddClaim) => void;
