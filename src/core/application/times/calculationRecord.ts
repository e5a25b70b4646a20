import { calculationSchema, DEFAULT_CALCULATION } from '../../domain/times/calculation';
import { defineRecord } from '../storage/record';

export const calculationRecord = defineRecord({
  key: 'calculation',
  schema: calculationSchema,
  initial: DEFAULT_CALCULATION,
});
