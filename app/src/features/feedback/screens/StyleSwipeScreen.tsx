import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../../components/core/Header';
import { Screen } from '../../../components/core/Screen';
import { StateView } from '../../../components/core/StateView';
import { Text } from '../../../components/core/Text';
import type { ScreenProps } from '../../../navigation/routes';
import { SwipeDeck } from '../components/SwipeDeck';

const CARD_COUNT = 12;

export function StyleSwipeScreen({ navigation }: ScreenProps<'StyleSwipe'>): ReactElement {
    const { t } = useTranslation(['feedback', 'common']);
    const [isComplete, setIsComplete] = useState(false);
    return (
        <Screen header={<StackHeader title={t('swipe.title')} />}>
            {isComplete ? (
                <StateView
                    artwork={[
                        ['shirt', 'white'],
                        ['sweater', 'purple'],
                        ['loafers', 'brown'],
                    ]}
                    title={t('swipe.doneTitle')}
                    message={t('swipe.doneMessage')}
                    action={{ label: t('common:done'), onPress: navigation.goBack }}
                    secondaryAction={{
                        label: t('swipe.more'),
                        onPress: () => setIsComplete(false),
                    }}
                />
            ) : (
                <>
                    <Text variant="label" colour="textSecondary" isCentred>
                        {t('swipe.hint')}
                    </Text>
                    <SwipeDeck cardCount={CARD_COUNT} onComplete={() => setIsComplete(true)} />
                </>
            )}
        </Screen>
    );
}
