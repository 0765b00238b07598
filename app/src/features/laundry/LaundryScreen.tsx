import type { Garment } from '@lapel/domain/garments/garment';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { TabHeader } from '../../components/core/Header';
import { Notice } from '../../components/core/Notice';
import { Screen } from '../../components/core/Screen';
import { SegmentedControl } from '../../components/core/SegmentedControl';
import { StateView } from '../../components/core/StateView';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToday } from '../../hooks/useNow';
import type { TabParams } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../styles/metrics';
import { ScanButton } from '../scans/components/ScanButton';
import { useSyncRefresh } from '../sync/syncHooks';
import { LaundryFooter } from './components/LaundryFooter';
import { LaundryGroupRow, LaundrySectionRow } from './components/LaundryRows';
import { WashCard } from './components/WashCard';
import {
    type LaundryTab,
    selectGarmentsByTab,
    selectLowStock,
    selectTripNeeds,
    selectWashes,
} from './laundrySelectors';
import { useLaundryTexts } from './laundryTexts';
import { requestTimerPermission } from './laundryThunks';
import { useLaundryActions } from './useLaundryActions';
import { type LaundryRow, useLaundryRows } from './useLaundryRows';

const TABS: readonly LaundryTab[] = ['dirty', 'washing', 'worn'];

const EMPTY_ARTWORK = {
    dirty: [
        ['socks', 'mustard'],
        ['shirt', 'lightBlue'],
        ['tShirt', 'white'],
    ],
    washing: [
        ['jeans', 'denim'],
        ['tShirt', 'coral'],
        ['socks', 'navy'],
    ],
    worn: [
        ['chinos', 'beige'],
        ['sweater', 'forest'],
        ['loafers', 'brown'],
    ],
} as const;

export function LaundryScreen({
    navigation,
    route,
}: BottomTabScreenProps<TabParams, 'Laundry'>): ReactElement {
    const { t } = useTranslation(['laundry', 'common']);
    const dispatch = useAppDispatch();
    const texts = useLaundryTexts();
    const actions = useLaundryActions();
    const refresh = useSyncRefresh();
    const today = useToday();
    const garmentsByTab = useAppSelector(selectGarmentsByTab);
    const washes = useAppSelector(selectWashes);
    const [lowStock] = useAppSelector((state) => selectLowStock(state, today));
    const tripNeeds = useAppSelector((state) => selectTripNeeds(state, today));
    const listRef = useRef<FlashListRef<LaundryRow>>(null);
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
    const [splitBatchIds, setSplitBatchIds] = useState<readonly string[]>([]);
    const [isPermissionDenied, setIsPermissionDenied] = useState(false);
    const permissionRequest = useAsyncAction(async () =>
        setIsPermissionDenied(!(await dispatch(requestTimerPermission()))),
    );

    const tab = route.params?.tab ?? 'dirty';
    const rows = useLaundryRows(tab, splitBatchIds);
    const selectedGarments = garmentsByTab[tab].filter(({ id }) => selectedIds.has(id));

    const setIsSelected = useCallback((garments: readonly Garment[], isSelected: boolean) => {
        setSelectedIds((previousIds) => {
            const ids = new Set(previousIds);
            garments.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
            return ids;
        });
    }, []);
    const splitBatch = useCallback((id: string) => setSplitBatchIds((ids) => [...ids, id]), []);

    function clearSelection(): void {
        setSelectedIds(new Set());
    }

    function openTab(newTab: LaundryTab): void {
        clearSelection();
        navigation.setParams({ tab: newTab });
    }

    function startWash(durationMin: number): void {
        actions.startWash(selectedGarments, durationMin);
        clearSelection();
        listRef.current?.scrollToOffset({ offset: 0, animated: true });
        void permissionRequest.run();
    }

    function renderRow({ item: row }: { item: LaundryRow }): ReactElement {
        const garments = row.kind === 'section' ? row.section.garments : row.group.pieces;
        const isSelected = garments.every(({ id }) => selectedIds.has(id));
        return row.kind === 'section' ? (
            <LaundrySectionRow
                section={row.section}
                isSelected={isSelected}
                onSelect={setIsSelected}
            />
        ) : (
            <LaundryGroupRow
                group={row.group}
                today={today}
                tripNeed={garments.map(({ id }) => tripNeeds.get(id)).find(Boolean)}
                isSelected={isSelected}
                onSelect={setIsSelected}
                onSplit={splitBatch}
            />
        );
    }

    const listHeader = (
        <View style={styles.listHeader}>
            {washes.map((wash) => (
                <WashCard key={wash.load.id} wash={wash} />
            ))}
            {isPermissionDenied && washes.length > 0 && (
                <Notice
                    icon="bell-off-outline"
                    message={t('timer.notificationsOff')}
                    action={{
                        label: t('timer.turnOn'),
                        onPress() {
                            setIsPermissionDenied(false);
                            void Linking.openSettings();
                        },
                    }}
                />
            )}
            <SegmentedControl
                segments={TABS.map((value) => ({
                    value,
                    label: t(`tabs.${value}`, { count: garmentsByTab[value].length }),
                }))}
                value={tab}
                onChange={openTab}
            />
            {tab === 'dirty' && lowStock && (
                <Notice
                    tone="warning"
                    icon="basket-outline"
                    message={texts.formatLowStock(lowStock, today)}
                />
            )}
        </View>
    );

    return (
        <Screen
            hasOwnList
            header={<TabHeader title={t('common:tabs.Laundry')} trailing={<ScanButton />} />}
            footer={
                rows.length > 0 && (tab !== 'washing' || selectedGarments.length > 0) ? (
                    <LaundryFooter
                        tab={tab}
                        selectedGarments={selectedGarments}
                        onLeaveOut={(garments) => setIsSelected(garments, false)}
                        onStartWash={startWash}
                        onComplete={clearSelection}
                    />
                ) : null
            }
        >
            <FlashList
                ref={listRef}
                data={rows}
                renderItem={renderRow}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.kind}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                refreshing={refresh.isRefreshing}
                onRefresh={refresh.onRefresh}
                ListHeaderComponent={listHeader}
                ListEmptyComponent={
                    <View style={styles.empty}>
                        <StateView
                            artwork={EMPTY_ARTWORK[tab]}
                            title={t(`empty.${tab}.title`)}
                            message={t(`empty.${tab}.message`)}
                            action={{
                                label: t(`empty.${tab}.action`),
                                onPress: () =>
                                    tab === 'washing'
                                        ? openTab('dirty')
                                        : navigation.navigate('Home'),
                            }}
                        />
                    </View>
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
    listHeader: { gap: SPACING.md },
    empty: { paddingTop: SPACING.xl },
});
