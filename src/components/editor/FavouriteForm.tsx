import { useFormik } from "formik";
import { type ReactElement, useEffect, useRef } from "react";
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import type { BoardRow } from "@/domain/arrivals/board";
import { type DraftErrors, type FavouriteDraft, validateDraft } from "@/domain/favourites/draft";
import type { BusStop } from "@/domain/network";
import { joinParts } from "@/domain/text";
import { MARGIN } from "@/theme/metrics";
import { Button } from "../ui/Button";
import { Footer } from "../ui/Footer";
import { layout } from "../ui/layout";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";
import { LabelField } from "./LabelField";
import { ServicesField } from "./ServicesField";

interface FavouriteFormProps {
  stop: BusStop;
  rows: readonly BoardRow[];
  initial: FavouriteDraft;
  takenLabels: readonly string[];
  onDirtyChange: (isDirty: boolean) => void;
  onSave: (draft: FavouriteDraft) => Promise<void>;
  onDelete?: () => void;
}

export function FavouriteForm(props: FavouriteFormProps): ReactElement {
  const { stop, rows, initial, takenLabels, onDirtyChange, onSave, onDelete } = props;
  const surfaces = useSurfaces();
  const scroller = useRef<ScrollView>(null);
  const validate = (draft: FavouriteDraft): DraftErrors => validateDraft(draft, takenLabels);
  const form = useFormik({ initialValues: initial, validate, onSubmit: onSave });
  useEffect(() => onDirtyChange(form.dirty), [form.dirty, onDirtyChange]);

  // An untouched field is not scolded until the rider tries to save.
  const errorOf = (field: keyof FavouriteDraft): string | undefined =>
    form.submitCount > 0 || form.values[field].length > 0 ? form.getFieldMeta(field).error : undefined;

  const submit = (): void => {
    if (form.isSubmitting) return;
    // Both errors sit near the top, which a long list of services scrolls away.
    scroller.current?.scrollTo({ y: 0 });
    // On Android the keyboard would cover the toast that reports a failed save.
    Keyboard.dismiss();
    void form.submitForm();
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <View accessible style={[surfaces.card, styles.stop]}>
          <Text variant="headline">{stop.name}</Text>
          <Text variant="caption" colour="muted">
            {joinParts([stop.code, stop.road])}
          </Text>
        </View>
        <LabelField
          value={form.values.label}
          error={errorOf("label")}
          takenLabels={takenLabels}
          onChange={(label) => form.setFieldValue("label", label)}
        />
        <ServicesField
          rows={rows}
          chosenKeys={form.values.rowKeys}
          error={errorOf("rowKeys")}
          onChange={(rowKeys) => form.setFieldValue("rowKeys", rowKeys)}
        />
        {onDelete && <Button tone="danger" label="Delete favourite" onPress={onDelete} />}
      </ScrollView>
      <Footer>
        <Button tone="primary" label="Save" onPress={submit} />
      </Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fields: { padding: MARGIN, paddingTop: 4, gap: 18 },
  stop: { padding: MARGIN, gap: 2 },
});
