import { z } from 'zod';

export const WIDTH_CLASSES = ['phone', 'tablet', 'desktop'] as const;
export type WidthClass = (typeof WIDTH_CLASSES)[number];

export function getWidthClass(width: number, height: number): WidthClass {
  if (width < 700 || height < 500) {
    return 'phone';
  }
  return width < 1100 ? 'tablet' : 'desktop';
}

export const columnSettingSchema = z.object({
  fieldKey: z.string(),
  visible: z.boolean(),
  order: z.number(),
  width: z.number(),
});
export type ColumnSetting = z.infer<typeof columnSettingSchema>;

export const layoutPayloadSchema = z.object({
  listId: z.string(),
  widthClass: z.enum(WIDTH_CLASSES),
  columns: z.array(columnSettingSchema),
});
export type LayoutPayload = z.infer<typeof layoutPayloadSchema>;
