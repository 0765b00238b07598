import { isRefusal } from '@lapel/domain/core/errors';
import { capitaliseText } from '@lapel/domain/core/text';
import { MAX_SHOWN_OUTFIT_COUNT } from '@lapel/domain/stylist/inputs';
import type { NoOutfit } from '@lapel/domain/stylist/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { Action } from '../../../components/core/action';
import { StackHeader } from '../../../components/core/Header';
import { IconButton } from '../../../components/core/IconButton';
import { Notice } from '../../../components/core/Notice';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { useErrorMessage } from '../../../hooks/useErrorHandler';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { useDocument } from '../../sync/syncHooks';
import { NoOutfitView } from '../components/NoOutfitView';
import { OutfitSkeleton } from '../components/OutfitSkeleton';
import { selectVisibleOutfits } from '../outfitsSelectors';
import { RequestChips } from '../request/RequestChips';
import { RequestFailureView } from '../request/RequestFailureView';
import { SuggestionView } from '../request/SuggestionView';
import { useOutfitRequest } from '../request/useOutfitRequest';
import type { OutfitQuery } from '../suggestion';

function isNothingUnderstood({ text, request }: OutfitQuery): boolean {
    return (
        text !== '' &&
        Object.values(request).every((value) =>
            Array.isArray(value) ? value.length === 0 : value === null,
        )
    );
}

export function OutfitResultScreen({ route }: ScreenProps<'OutfitResult'>): ReactElement {
    const { t } = useTranslation(['outfits', 'common']);
    const getErrorMessage = useErrorMessage();
    const {
        query,
        lockedIds: lastLockedIds,
        result,
        isPending,
        error,
        submit,
        retry,
    } = useOutfitRequest(route.params);
    const suggestion = !isPending && result?.kind === 'outfits' ? result : null;
    const [firstOutfit, ...otherOutfits] = useAppSelector(
        (state) => (suggestion ? selectVisibleOutfits(state, suggestion) : []),
        shallowEqual,
    );
    const styledGarment = useDocument('garments', query.lockedIds[0]);
    const defaultTitle = t(suggestion?.origin === 'daily' ? 'titles.daily' : 'titles.outfit');

    function regenerateOutfits(lockedIds: string[]): void {
        const shownOutfits = [
            ...query.shownOutfits,
            ...(suggestion?.outfits.map(({ itemIds }) => itemIds) ?? []),
        ];
        submit({ ...query, lockedIds, shownOutfits: shownOutfits.slice(-MAX_SHOWN_OUTFIT_COUNT) });
    }

    function renderHeader(lockedIds: string[]): ReactElement {
        return (
            <StackHeader
                title={capitaliseText(query.text) || (styledGarment?.name ?? defaultTitle)}
                trailing={
                    firstOutfit && (
                        <IconButton
                            icon="autorenew"
                            label={t('actions.regenerate')}
                            onPress={() => regenerateOutfits(lockedIds)}
                        />
                    )
                }
            />
        );
    }

    function renderChips(lockedIds: string[]): ReactElement {
        return (
            <RequestChips
                query={query}
                weather={suggestion?.weather ?? null}
                onChange={(changedQuery) =>
                    submit({ ...changedQuery, lockedIds, shownOutfits: [] })
                }
            />
        );
    }

    function getPinnedAction({ cause, canFillFromWardrobe }: NoOutfit): Action | undefined {
        if (canFillFromWardrobe && cause === 'missingSlots') {
            return {
                label: t('states.fill'),
                onPress: () => submit({ ...query, isFilledFromWardrobe: true }),
            };
        }
        return query.pinnedIds.length > 0
            ? { label: t('states.useWardrobe'), onPress: () => submit({ ...query, pinnedIds: [] }) }
            : undefined;
    }

    function renderState(): ReactElement {
        if (isPending) {
            return <OutfitSkeleton />;
        }
        if (error !== null) {
            return <RequestFailureView error={error} onRetry={retry} />;
        }
        if (result?.kind === 'noOutfit') {
            return (
                <NoOutfitView
                    noOutfit={result}
                    action={getPinnedAction(result)}
                    note={t('states.notCounted')}
                />
            );
        }
        return (
            <StateView
                artwork="hanger"
                title={t('states.dismissedTitle')}
                message={t('states.dismissedMessage')}
                action={{
                    label: t('actions.regenerate'),
                    onPress: () => regenerateOutfits(query.lockedIds),
                }}
            />
        );
    }

    if (suggestion === null || firstOutfit === undefined) {
        return (
            <Screen header={renderHeader(query.lockedIds)}>
                {renderChips(query.lockedIds)}
                {renderState()}
            </Screen>
        );
    }
    return (
        <SuggestionView
            key={suggestion.id}
            suggestion={suggestion}
            outfits={[firstOutfit, ...otherOutfits]}
            initialLockedIds={lastLockedIds}
            renderHeader={renderHeader}
            renderChips={renderChips}
            onRegenerate={regenerateOutfits}
            notices={
                <>
                    {error !== null && !isRefusal(error) && (
                        <Notice
                            tone="error"
                            message={getErrorMessage(error)}
                            action={{ label: t('common:tryAgain'), onPress: retry }}
                        />
                    )}
                    {suggestion.origin === 'offline' && (
                        <Notice icon="cloud-off-outline" message={t('result.offline')} />
                    )}
                    {isNothingUnderstood(query) && (
                        <Notice icon="help-circle-outline" message={t('result.notUnderstood')} />
                    )}
                </>
            }
        />
    );
}
