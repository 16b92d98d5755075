import { createStore, type StoreApi } from 'zustand';

export const SAVE_FAILED_MESSAGE = "Couldn't save — try again";

export interface Toast {
    message: string;
    action?: { label: string; onPress: () => void };
}

export interface PromptAction {
    label: string;
    variant: 'primary' | 'secondary' | 'danger';
    /** Called after the prompt has closed; it may show the next prompt. */
    onPress?: () => void;
}

/** A confirmation, an explanation or a menu. */
export interface Prompt {
    title: string;
    message?: string;
    actions: PromptAction[];
}

export interface FeedbackState {
    toast: Toast | null;
    prompt: Prompt | null;
    showToast: (toast: Toast) => void;
    hideToast: () => void;
    showPrompt: (prompt: Prompt) => void;
    hidePrompt: () => void;
}

export const createFeedbackStore = (): StoreApi<FeedbackState> =>
    createStore((set) => ({
        toast: null,
        prompt: null,
        showToast: (toast) => set({ toast }),
        hideToast: () => set({ toast: null }),
        showPrompt: (prompt) => set({ prompt }),
        hidePrompt: () => set({ prompt: null }),
    }));
