import type { Question } from "@roundbook/domain/stage-answers";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/display/Text";
import { useAppForm } from "@/components/forms/use-app-form";
import { useTheme } from "@/components/theme/use-theme";
import { AnswerField, buildEmptyAnswers } from "./AnswerField";

function QuestionPreview({ question }: { question: Question }): ReactNode {
  const form = useAppForm({
    values: buildEmptyAnswers([question]),
    onSubmit: () => Promise.resolve(),
  });
  return <AnswerField form={form} question={question} />;
}

/** The questions with the controls of the real report form. Nothing entered here is saved. */
export function FormPreview({ questions }: { questions: readonly Question[] }): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      role="group"
      aria-label="Preview"
      style={tw`gap-3 rounded-lg border border-dashed border-control bg-page p-3`}
    >
      <Text variant="meta">What salespeople will see</Text>
      {questions.map((question) => (
        <QuestionPreview key={`${question.id}:${question.type}`} question={question} />
      ))}
    </View>
  );
}
