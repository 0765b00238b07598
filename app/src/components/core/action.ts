/** The next step that a notice, toast, header or empty state offers. */
export interface Action {
    label: string;
    accessibilityLabel?: string;
    onPress(): void;
}
