export const returnAddress = (): string => 'focusplanner://auth';

/** Whether this launch was only a sign-in popup handing back its answer. A phone has no such launch. */
export const finishSignInPopup = (): boolean => false;
