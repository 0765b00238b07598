import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { playSelectionHaptic } from '../../components/core/haptics';

interface Selection {
    /** Null outside selection mode. */
    selectedIds: ReadonlySet<string> | null;
    setSelectedIds(ids: ReadonlySet<string> | null): void;
    /** Starts selection mode if it is off. Its identity is stable. */
    toggleId(id: string): void;
}

/** A multi-selection that Android's back button ends. */
export function useSelection(): Selection {
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
    const isSelecting = selectedIds !== null;
    useFocusEffect(
        useCallback(() => {
            if (!isSelecting || Platform.OS !== 'android') {
                return undefined;
            }
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                setSelectedIds(null);
                return true;
            });
            return () => subscription.remove();
        }, [isSelecting]),
    );
    const toggleId = useCallback((id: string) => {
        playSelectionHaptic();
        setSelectedIds((ids) => {
            const nextIds = new Set(ids);
            return nextIds.delete(id) ? nextIds : nextIds.add(id);
        });
    }, []);
    return { selectedIds, setSelectedIds, toggleId };
}
