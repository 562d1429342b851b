/** The one spring. Reanimated skips it when the system asks to reduce motion. */
export const SPRING = { mass: 1, stiffness: 900, damping: 48 };
