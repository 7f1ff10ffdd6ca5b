import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/lessons.ts';

export default {} satisfies Translation<typeof english>;
