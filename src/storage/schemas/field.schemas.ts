import { z } from 'zod';
import { MAX_LENGTH, RANGES, type Range } from '@/domain/limits';

export const within = ({ min, max }: Range): z.ZodNumber =>
  z.number().min(min).max(max);
export const wholeWithin = ({ min, max }: Range): z.ZodNumber =>
  z.int().min(min).max(max);

export const id = z.string().min(1).max(200);
export const instant = wholeWithin(RANGES.instant);
export const name = z.string().min(1).max(MAX_LENGTH.name);
export const notes = z.string().max(MAX_LENGTH.notes);
export const fingerprint = z.string().nullable();
export const amount = z.number().min(0);

export const refFields = {
  id,
  startedAt: instant,
  utcOffsetMin: wholeWithin(RANGES.utcOffsetMin)
};
