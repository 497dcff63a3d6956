import { z } from 'zod';

import { VOLUME_MAX_ML } from '@/domain/limits';
import { formatVolume, parseVolume, type VolumeError, type VolumeUnit } from '@/domain/volume';

function describeVolumeError(error: VolumeError, unit: VolumeUnit): string {
  switch (error) {
    case 'empty':
      return 'Enter how much milk.';
    case 'not_a_number':
      return `Enter a number, like ${unit === 'oz' ? '3.5' : '90'}.`;
    case 'too_small':
      return 'Enter an amount above 0.';
    case 'too_large':
      return `Enter ${formatVolume(VOLUME_MAX_ML, unit)} or less.`;
  }
}

/** Text typed in `unit`, converted to whole millilitres. */
export function buildVolumeSchema(unit: VolumeUnit): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const volume = parseVolume(text, unit);
    if (volume.isValid) return volume.volumeMl;
    context.addIssue(describeVolumeError(volume.error, unit));
    return z.NEVER;
  });
}
