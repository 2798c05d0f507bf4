import { enOps } from './en/ops';
import { esOps } from './es/ops';
import type { Translation } from './translation';
import { i18n } from '.';

// Imported with the operations screens, so that workers do not download these strings.
i18n.store({ en: enOps, es: esOps satisfies Translation<typeof enOps> });
