import * as z from 'zod';
import { MAX_TILE_ZOOM } from '@/core/map/layers';
import { integerBetween } from '@/server/http/query';

const tileIndex = integerBetween(0, 2 ** MAX_TILE_ZOOM - 1);

export const tileAddressSchema = z
  .object({ z: integerBetween(0, MAX_TILE_ZOOM), x: tileIndex, y: tileIndex })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2 to the power of z');
