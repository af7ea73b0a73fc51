import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { isSameLabel, labelLength } from "@/domain/favourites/draft";
import { LONGEST_LABEL } from "@/domain/favourites/favourite";
import { MARGIN, RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Button } from "../ui/Button";
import { Input } from "../ui/Input";
import { layout } from "../ui/layout";
import { SectionTitle } from "../ui/Section";
import { Text } from "../ui/Text";
import { FieldError } from "./FieldError";

const SUGGESTIONS = ["Home", "Work", "School", "Gym"];

interface LabelFieldProps {
  value: string;
  error: string | undefined;
  takenLabels: readonly string[];
  onChange: (label: string) => void;
}

export function LabelField({ value, error, takenLabels, onChange }: LabelFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = labelLength(value);
  const suggestions = SUGGESTIONS.filter((label) => !takenLabels.some((taken) => isSameLabel(taken, label)));
  return (
    <View style={styles.group}>
      <SectionTitle>Label</SectionTitle>
      <View style={[layout.row, styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <Input
          aria-label="Label"
          placeholder="Name this favourite"
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="off"
          enterKeyHint="done"
        />
        <Text variant="caption" colour={length > LONGEST_LABEL ? "danger" : "muted"} tabular>
          {`${length}/${LONGEST_LABEL}`}
        </Text>
      </View>
      <FieldError message={error} />
      <View style={layout.wrappingRow}>
        {suggestions.map((label) => (
          <Button key={label} shape="pill" label={label} onPress={() => onChange(label)} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  group: { gap: 8 },
  field: {
    paddingHorizontal: MARGIN,
    borderWidth: 1.5,
    borderColor: colours.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: colours.danger },
}));
