import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '../../components/core/Header';
import { Screen } from '../../components/core/Screen';
import { SegmentedControl } from '../../components/core/SegmentedControl';
import { SPACING } from '../../styles/metrics';
import { useSyncRefresh } from '../sync/syncHooks';
import { InsightsView } from './components/InsightsView';
import { SavedOutfits } from './components/SavedOutfits';
import { WearCalendar } from './components/WearCalendar';

const VIEWS = { saved: SavedOutfits, calendar: WearCalendar, insights: InsightsView };
type ViewName = keyof typeof VIEWS;
const VIEW_NAMES = Object.keys(VIEWS) as ViewName[];

export function OutfitsScreen(): ReactElement {
    const { t } = useTranslation(['history', 'common']);
    const refresh = useSyncRefresh();
    const [viewName, setViewName] = useState<ViewName>('saved');
    const CurrentView = VIEWS[viewName];
    const header = (
        <>
            <TabHeader title={t('common:tabs.Outfits')} />
            <View style={styles.segments}>
                <SegmentedControl<ViewName>
                    segments={VIEW_NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
                    value={viewName}
                    onChange={setViewName}
                />
            </View>
        </>
    );
    // The key resets the scroll position between views.
    return (
        <Screen key={viewName} header={header} hasOwnList={viewName === 'saved'} refresh={refresh}>
            <CurrentView />
        </Screen>
    );
}

const styles = StyleSheet.create({
    segments: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
