import { i18n } from '../../locales';
import { confirm } from '../ui';

export const confirmDelete = (what: 'post' | 'comment'): Promise<boolean> =>
  confirm({
    title: i18n.t(`community.deleteQuestion.${what}`),
    message: i18n.t('community.deleteMessage'),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });
