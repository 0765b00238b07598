import type { Gap } from '@lapel/domain/stylist/results';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/core/Notice';

export function GapNotices({ gaps }: { gaps: readonly Gap[] }): ReactElement {
    return (
        <>
            {gaps.map(({ kind, text }) =>
                kind === 'noWeather' ? (
                    <Notice key={text} icon="weather-cloudy-alert" message={text} />
                ) : (
                    <Notice key={text} tone="warning" message={text} />
                ),
            )}
        </>
    );
}
