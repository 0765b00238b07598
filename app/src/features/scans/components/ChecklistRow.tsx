import type { ChecklistEntry } from '@lapel/domain/scans/checklist';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../../i18n/joinDetails';
import { CountRow } from '../../laundry/components/CountRow';
import { GarmentRow } from '../../wardrobe/components/GarmentRow';

interface ChecklistRowProps {
    entry: ChecklistEntry;
    onChangeCount(count: number): void;
}

const MIN_STRONG_CONFIDENCE = 0.75;

function getMatchKind({
    match,
    section,
}: ChecklistEntry): 'strong' | 'likely' | 'similar' | 'colour' | null {
    if (match === null) {
        return null;
    }
    if (section === 'recognised') {
        return match.confidence >= MIN_STRONG_CONFIDENCE ? 'strong' : 'likely';
    }
    return match.basis === 'photo' ? 'similar' : 'colour';
}

export function ChecklistRow({ entry, onChangeCount }: ChecklistRowProps): ReactElement {
    const { t } = useTranslation(['scans', 'common']);
    const { pieces, markablePieces, match, count } = entry;
    const [garment] = pieces;

    if (markablePieces.length === 0) {
        const isInWash = pieces.every(({ laundryState }) => laundryState === 'washing');
        return (
            <GarmentRow
                garment={garment}
                subtitle={t(isInWash ? 'row.inWash' : 'row.alreadyDirty')}
            />
        );
    }

    const matchKind = getMatchKind(entry);
    const dirtyCount = pieces.filter(({ laundryState }) => laundryState === 'dirty').length;
    const details = [
        matchKind && t(`row.${matchKind}`),
        pieces.length === 1
            ? t(`common:laundryStates.${garment.laundryState}`)
            : t('row.batch', { count: pieces.length }),
        dirtyCount > 0 && t('row.dirtyCount', { count: dirtyCount }),
    ];
    return (
        <View>
            <GarmentRow
                garment={garment}
                subtitle={joinDetails(details)}
                isChecked={count > 0}
                onPress={() => onChangeCount(count > 0 ? 0 : (match?.count ?? 1))}
            />
            {count > 0 && markablePieces.length > 1 && (
                <CountRow
                    question={t('row.howMany')}
                    garmentName={garment.name}
                    count={count}
                    maxCount={markablePieces.length}
                    onChange={onChangeCount}
                />
            )}
        </View>
    );
}
