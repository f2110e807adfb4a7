const isStress = process.env.STRESS === '1';

export const SEED = Number(process.env.SEED ?? 1);
export const KILLS = isStress ? 20 : 2;
export const DATABASE_RESTARTS = isStress ? 5 : 1;
export const INTERLEAVING_RUNS = isStress ? 20 : 2;
export const FEED_WRITERS = isStress ? 200 : 24;
export const TIMEOUT = { timeout: isStress ? 900_000 : 180_000 };
