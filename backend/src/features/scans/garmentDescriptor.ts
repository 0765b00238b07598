import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getAccountReference } from '../../infrastructure/firestorePaths';
import { findColourClusters, type ColourCluster } from '../vision/colourClusters';
import type { GarmentView } from '../vision/garmentView';

/** What a laundry scan compares with the regions of a pile. */
export interface GarmentDescriptor {
    views: { colours: ColourCluster[]; patternFeatures: number[] }[];
}

export function computeGarmentDescriptor(views: GarmentView[]): GarmentDescriptor {
    return {
        views: views.map(({ crop, classification }) => ({
            colours: findColourClusters(crop),
            patternFeatures: [...classification.patternFeatures],
        })),
    };
}

export function writeGarmentDescriptor(
    firestore: Firestore,
    transaction: Transaction,
    { uid, garmentId }: { uid: string; garmentId: string },
    descriptor: GarmentDescriptor,
): void {
    const descriptors = getAccountReference(firestore, uid).collection('descriptors');
    transaction.set(descriptors.doc(garmentId), descriptor);
}
