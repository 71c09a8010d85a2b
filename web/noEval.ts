import * as z from 'zod';

// zod would try to compile its parsers with eval, which the content security policy forbids.
z.config({ jitless: true });
