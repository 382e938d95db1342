import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { MissingRecordScreen } from '../../components/farm/MissingRecordScreen';
import { sortTasks } from '../../components/farm/taskOrder';
import { MapSplitLayout } from '../../components/MapSplitLayout';
import { Screen, ScrollContent } from '../../components/Screen';
import { StatGrid } from '../../components/StatGrid';
import { computePerimeterM } from '../../domain/geometry/computePerimeterM';
import { getPolygons } from '../../domain/geometry/polygons';
import { useFormatters } from '../../i18n/useFormatters';
import {
  useField,
  useFieldLines,
  useFieldPrescriptions,
  useFieldTasks,
} from '../../stores/farmSelectors';
import { FieldActions } from './FieldActions';
import { FieldDetailMap } from './FieldDetailMap';
import { LineSection, TaskSection } from './FieldSections';
import { PrescriptionSection } from './PrescriptionSection';

const MAP_HEIGHT = 280;

function FieldStats({ field: { areaHa, boundary } }) {
  const { t } = useTranslation('fields');
  const { formatQuantity } = useFormatters();
  const perimeterM = useMemo(() => computePerimeterM(boundary), [boundary]);
  const polygons = getPolygons(boundary);
  const holeCount = polygons.flat().length - polygons.length;
  const stats = [
    { label: t('detail.area'), value: formatQuantity(areaHa, 'ha', 2) },
    { label: t('detail.perimeter'), value: formatQuantity(perimeterM, 'm', 0) },
    polygons.length > 1 && { label: t('detail.parts'), value: polygons.length },
    holeCount > 0 && { label: t('detail.holes'), value: holeCount },
  ];
  return <StatGrid stats={stats.filter(Boolean)} />;
}

function FieldDetail({ field, navigation }) {
  const { t } = useTranslation('fields');
  const { formatArea, formatDate } = useFormatters();
  const lines = useFieldLines(field.id);
  const prescriptions = useFieldPrescriptions(field.id);
  const tasks = sortTasks(useFieldTasks(field.id));
  const [chosenLayerId, setChosenLayerId] = useState(null);
  const [dialog, setDialog] = useState(null);

  const workedTasks = tasks.filter((task) => task.areaCoveredHa > 0);
  const layers = [...workedTasks, ...prescriptions];
  const layerId = (layers.find(({ id }) => id === chosenLayerId) ?? layers[0])?.id;

  return (
    <Screen
      title={field.name}
      subtitle={`${formatArea(field.areaHa)} · ${t('detail.updated', { date: formatDate(field.updatedAt) })}`}
      actions={[
        {
          icon: 'dots-vertical',
          label: t('common:actions.more'),
          onPress: () => setDialog('menu'),
        },
      ]}
    >
      <MapSplitLayout
        mapHeight={MAP_HEIGHT}
        map={
          <FieldDetailMap
            field={field}
            lines={lines}
            prescription={prescriptions.find(({ id }) => id === layerId)}
            task={workedTasks.find(({ id }) => id === layerId)}
          />
        }
      >
        <ScrollContent>
          <Card>
            <FieldStats field={field} />
            <AppButton
              icon="plus"
              label={t('detail.newTask')}
              onPress={() => navigation.navigate('TaskEditor', { fieldId: field.id })}
            />
          </Card>
          <TaskSection tasks={tasks} layerId={layerId} onShowLayer={setChosenLayerId} />
          <PrescriptionSection
            field={field}
            prescriptions={prescriptions}
            layerId={layerId}
            onShowLayer={setChosenLayerId}
          />
          <LineSection field={field} lines={lines} />
        </ScrollContent>
      </MapSplitLayout>
      <FieldActions field={field} dialog={dialog} onChangeDialog={setDialog} />
    </Screen>
  );
}

export function FieldDetailScreen({ route, navigation }) {
  const { t } = useTranslation('fields');
  const field = useField(route.params.fieldId);
  if (!field) return <MissingRecordScreen destination="Fields" message={t('detail.missing')} />;
  return <FieldDetail field={field} navigation={navigation} />;
}
