import * as en from './en';
import * as ptBR from './pt-BR';

/** By language tag, then by namespace. The server has a catalog for each of these languages too. */
export const CATALOGS = { en: { ...en }, 'pt-BR': { ...ptBR } };
