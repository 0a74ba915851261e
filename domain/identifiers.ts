import { z } from 'zod';

/** A uid or UUID. It excludes "/" and "_", which separate ids in document paths and composite ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
