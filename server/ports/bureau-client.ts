export type BureauClient = object;
