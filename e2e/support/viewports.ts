export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};

export type WidthClass = keyof typeof VIEWPORTS;

export const WIDTH_CLASSES = Object.keys(VIEWPORTS) as WidthClass[];
