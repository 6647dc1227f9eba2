import * as v from 'valibot';
import { entryBodySchema } from '@/domain/fields';

/** `link` is GENERAL_FILTER or a challenge id. */
export const entryFormSchema = v.object({ body: entryBodySchema, link: v.string() });

export type EntryFormValues = v.InferInput<typeof entryFormSchema>;
