import Constants from 'expo-constants';
import { createLiveActivity } from 'expo-widgets';
import { Linking } from 'react-native';

import type { LockScreenTimer } from '../services/LockScreenTimer';
import { DARK_COLOURS } from '../styles/colours';
import { renderCountdownLayout } from './countdownLayout';

const { background, text, textSecondary, primary } = DARK_COLOURS;
const COLOURS = { background, text, textSecondary, primary };

export function createLockScreenTimer(): LockScreenTimer {
    const factory = createLiveActivity('Countdown', renderCountdownLayout);
    const pressUrl = `${Constants.expoConfig?.scheme}://countdown`;
    // `getInitialURL` keeps its answer, which a later sign-in must not take for a new tap.
    let isLaunchUrlHandled = false;
    return {
        // An activity's content cannot be read back, so each running one is given a countdown anew.
        async setCountdowns(countdowns) {
            const activities = factory.getInstances();
            const endings = activities
                .slice(countdowns.length)
                .map((activity) => activity.end('immediate'));
            const updates = countdowns.map(async (countdown, index) => {
                const props = { countdown, colours: COLOURS };
                const staleDate = new Date(countdown.endsAt);
                const activity = activities[index];
                return activity
                    ? activity.update(props, staleDate)
                    : factory.start(props, pressUrl, staleDate);
            });
            // `start` throws where Live Activities are off or the app is in the background.
            await Promise.allSettled([...endings, ...updates]);
        },
        subscribeToPresses(listener) {
            function handleUrl(url: string | null): void {
                if (url === pressUrl) {
                    listener();
                }
            }
            if (!isLaunchUrlHandled) {
                isLaunchUrlHandled = true;
                void Linking.getInitialURL().then(handleUrl);
            }
            const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
            return () => subscription.remove();
        },
    };
}
