import { configure } from 'arktype/config';

// The content security policy forbids `new Function`.
configure({ jitless: true });
