import { memo } from 'react';
import { Choices } from '@/components/ui/choices';
import { SectionHeading } from '@/components/ui/row';
import { bookOf, WHOLE_LIST, wholeBook, type Scope } from '@/domain/lessons/scope';
import { useStrings } from '@/hooks/use-strings';
import { catalog } from '@/store/catalog';
import { changeSettings, useSettings } from '@/store/settings';
import { LessonRange } from './lesson-range';

const idOf = (scope: Scope) => (scope.kind === 'book' ? `book-${scope.bookId}` : scope.kind);

export const ScopePicker = memo(function ScopePicker() {
  const { setup, lessons } = useStrings();
  const scope = useSettings((settings) => settings.scope);
  const book = bookOf(catalog(), scope);
  const offered: { scope: Scope; name: string }[] = [
    { scope: WHOLE_LIST, name: setup.wholeList },
    ...catalog().books.map((each) => ({ scope: wholeBook(each.id), name: lessons.title(each) })),
    { scope: { kind: 'quran' }, name: setup.quran },
  ];
  const offer = (id: string) => offered.find((each) => idOf(each.scope) === id);
  return (
    <>
      <SectionHeading first>{setup.source}</SectionHeading>
      <Choices
        label={setup.source}
        testID="scope"
        values={offered.map((each) => idOf(each.scope))}
        chosen={idOf(scope)}
        nameOf={(id) => offer(id)?.name ?? id}
        onChoose={(id) => changeSettings({ scope: offer(id)?.scope ?? WHOLE_LIST })}
      />
      {book && scope.kind === 'book' && <LessonRange key={book.id} book={book} scope={scope} />}
    </>
  );
});
