import { contract } from '@cyclist-safety/shared/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../components/index.js';
import { useApiQuery } from '../data/hooks/useApi.js';
import { newId } from '../lib/newId.js';
import { AdminOnly } from './Admin/AdminOnly.js';
import { ModuleForm } from './ModuleEditor/ModuleForm.js';

function StoredModule({ id, language }) {
  const { t } = useTranslation();
  const query = useApiQuery(
    contract.modules.get,
    { params: { id }, query: { language } },
    { persist: false, gcTime: 0 },
  );
  if (query.data) return <ModuleForm id={id} language={language} lesson={query.data} />;
  return (
    <Screen title={t('lessonEditor.screen')}>
      <QueryState query={query} />
    </Screen>
  );
}

/** Without an `id` it starts a new lesson. */
export function ModuleEditorScreen({ route }) {
  const { id, language } = route.params;
  const [freshId] = useState(() => newId());
  return (
    <AdminOnly>
      {id ? <StoredModule id={id} language={language} /> : <ModuleForm id={freshId} language={language} />}
    </AdminOnly>
  );
}
