const nothing = () => {};

// Browsers log an error when a page vibrates before its first touch.
export const haptics = { select: nothing, press: nothing, success: nothing, warning: nothing };
