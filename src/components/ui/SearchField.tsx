import type { ReactElement, Ref } from "react";
import { type TextInput, View } from "react-native";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const PROMPT = "Search stops, roads or buses";

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  prompt?: string;
  ref?: Ref<TextInput>;
}

export function SearchField({ value, onChange, prompt = PROMPT, ref }: SearchFieldProps): ReactElement {
  return (
    <View style={useStyles().field}>
      <Icon name="search" colour="muted" />
      <Input
        ref={ref}
        aria-label={prompt}
        placeholder={prompt}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== "" && <IconButton icon="close-circle" colour="muted" label="Clear" onPress={() => onChange("")} />}
    </View>
  );
}

/** Looks like the search field, and leads to it. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={PROMPT} onPress={onPress} style={useStyles().field}>
      <Icon name="search" colour="muted" />
      <Text colour="muted" style={layout.fill}>
        {PROMPT}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingLeft: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colours.field,
  },
}));
