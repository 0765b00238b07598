import { countDaysBetween, getLocalDate } from '@lapel/domain/core/dates';
import type { Language } from '@lapel/domain/core/language';
import type { IsoDate } from '@lapel/domain/core/primitives';
import { capitaliseText } from '@lapel/domain/core/text';
import type { Garment } from '@lapel/domain/garments/garment';
import { getLabels } from '@lapel/domain/labels/labels';
import { getLoadName, getWashProgramme } from '@lapel/domain/laundry/loadGroups';
import type { LowStock } from '@lapel/domain/laundry/stock';
import type { TripNeed } from '@lapel/domain/laundry/tripNeeds';
import type { Wash } from '@lapel/domain/laundry/washes';
import type { GarmentGroup } from '@lapel/domain/wardrobe/batches';
import { createSelector } from '@reduxjs/toolkit';

import { getFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { selectLanguage } from '../../i18n/useLanguage';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';

/** Beyond this many days, a weekday's name is ambiguous. */
const MAX_WEEKDAY_DISTANCE = 6;

/** The texts that screens, the Lock Screen and notifications share. */
interface LaundryTexts {
    formatLoadName(garments: readonly Garment[]): string;
    /** The name with its programme: "Lights · 40°". */
    formatLoadTitle(garments: readonly Garment[]): string;
    formatWashStatus(wash: Wash, isEnded: boolean): string;
    formatDuration(durationMin: number): string;
    formatBatchName(group: GarmentGroup): string;
    formatWearDetails(garment: Garment, today: IsoDate): string;
    formatTripNeed(need: TripNeed, today: IsoDate): string;
    formatLowStock(stock: LowStock, today: IsoDate): string;
    formatSorting(washCount: number, putBackCount: number): string;
}

function createLaundryTexts(language: Language, timeZone: string): LaundryTexts {
    const t = i18n.getFixedT(language, 'laundry');
    const { formatDate, formatTime } = getFormatters(language);
    const formatLoadName = (garments: readonly Garment[]): string =>
        t(`loads.${getLoadName(garments)}`);

    function formatLastWear(lastWornAt: number, today: IsoDate): string {
        const date = getLocalDate(lastWornAt, timeZone);
        const dayCount = countDaysBetween(date, today);
        if (dayCount <= 1) {
            return t(dayCount === 1 ? 'row.wornYesterday' : 'row.wornToday');
        }
        return dayCount <= MAX_WEEKDAY_DISTANCE
            ? t('row.wornOnWeekday', { weekday: formatDate(date, 'weekday') })
            : t('row.wornOnDate', { date: formatDate(date, 'dayMonth') });
    }

    function formatWears(garment: Garment, today: IsoDate): string | null {
        const { laundryState, wearsPerWash, wearCountSinceWash: count, lastWornAt } = garment;
        if (laundryState === 'worn' && wearsPerWash !== null && count < wearsPerWash) {
            return t('row.wearsOfLimit', { count, limit: wearsPerWash });
        }
        if (count > 1 && wearsPerWash !== null) {
            return t('row.wearCount', { count });
        }
        return lastWornAt === null ? null : formatLastWear(lastWornAt, today);
    }

    return {
        formatLoadName,
        formatLoadTitle(garments) {
            const programme = getWashProgramme(garments);
            return joinDetails([
                formatLoadName(garments),
                programme && t(`programmes.${programme}`),
            ]);
        },
        formatWashStatus: ({ garments, endsAt }, isEnded) =>
            isEnded
                ? t('timer.ended', { count: garments.length })
                : t('timer.running', {
                      count: garments.length,
                      time: formatTime(endsAt, timeZone),
                  }),
        formatDuration(durationMin) {
            const [hours, minutes] = [Math.floor(durationMin / 60), durationMin % 60];
            if (hours === 0) {
                return t('start.minutes', { minutes });
            }
            return minutes === 0
                ? t('start.hours', { hours })
                : t('start.hoursAndMinutes', { hours, minutes });
        },
        formatBatchName: ({ pieces }) =>
            pieces.length === 1
                ? pieces[0].name
                : t('batch.name', { name: pieces[0].name, count: pieces.length }),
        formatWearDetails: (garment, today) =>
            capitaliseText(
                joinDetails([
                    garment.material && getLabels(language).materials[garment.material],
                    formatWears(garment, today),
                ]),
            ),
        formatTripNeed({ destinationName: destination, date }, today) {
            if (date === today) {
                return t('row.neededToday', { destination });
            }
            return countDaysBetween(today, date) <= MAX_WEEKDAY_DISTANCE
                ? t('row.neededOnWeekday', { destination, weekday: formatDate(date, 'weekday') })
                : t('row.neededOnDate', { destination, date: formatDate(date, 'dayMonth') });
        },
        formatLowStock({ type, cleanCount, washByDate }, today) {
            const stock = t(`stock.left.${type}`, { count: cleanCount });
            return washByDate === today
                ? t('stock.washToday', { stock })
                : t('stock.washBy', { stock, weekday: formatDate(washByDate, 'weekday') });
        },
        formatSorting(washCount, putBackCount) {
            if (washCount > 0 && putBackCount > 0) {
                return t('actions.sortMixed', { washCount, putBackCount });
            }
            return t(washCount > 0 ? 'actions.washAll' : 'actions.putBackAll');
        },
    };
}

export const selectLaundryTexts = createSelector(
    [selectLanguage, (state: RootState) => state.device.timeZone],
    createLaundryTexts,
);

export function useLaundryTexts(): LaundryTexts {
    return useAppSelector(selectLaundryTexts);
}
