import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/matches.ts';

export default {} satisfies Translation<typeof english>;
