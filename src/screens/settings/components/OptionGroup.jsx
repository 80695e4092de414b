import { StyleSheet, Text, View } from 'react-native';
import TapTarget from '../../../components/TapTarget';
import { useSetting } from '../useSetting';

/** A setting with a few values. Each option is { value, label, sample }. */
const OptionGroup = ({ field, options }) => {
  const [selectedValue, setSelectedValue] = useSetting(field);

  return (
    <View className="flex-row flex-wrap gap-2 py-2.5" role="radiogroup">
      {options.map(({ value, label, sample }) => {
        const isChecked = value === selectedValue;
        const boxClasses = isChecked
          ? 'border-green-base bg-green-tint'
          : 'border-neutral-tint bg-neutral-tint';
        return (
          <TapTarget
            key={value}
            style={styles.option}
            role="radio"
            label={label}
            isChecked={isChecked}
            onPress={() => setSelectedValue(value)}
          >
            <View
              className={`min-h-16 items-center justify-center rounded-2xl border-2 px-1 py-1.5 ${boxClasses}`}
            >
              {sample && (
                <Text className="font-display text-xl text-ink">{sample}</Text>
              )}
              <Text
                className={`text-sm text-ink ${isChecked ? 'font-display' : 'font-body'}`}
              >
                {label}
              </Text>
            </View>
          </TapTarget>
        );
      })}
    </View>
  );
};

// Three options share a row until large text makes them wrap.
const styles = StyleSheet.create({ option: { flexGrow: 1, minWidth: '30%' } });

export default OptionGroup;
