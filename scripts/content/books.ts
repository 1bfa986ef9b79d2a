import type { Book } from '@/domain/verbs/verb';
import { checkIds, readTable, type ContentFolder } from './table';
import { csvFilesIn } from './files';

export interface Placement {
  book: Book;
  lessonId: string;
  verbId: string;
  where: string;
}

/** The books, and which verb is in which lesson, in teaching order. */
export function readBooks(folder: ContentFolder): { books: Book[]; placements: Placement[] } {
  const { problems } = folder;
  const rows = readTable(folder, 'books.csv', {
    required: ['id', 'titleBn', 'titleEn'],
    optional: ['authorBn', 'authorEn'],
  });
  checkIds(rows, problems);
  const fileOf = (id: string) => `lessons/${id}.csv`;
  for (const file of csvFilesIn(folder, 'lessons')) {
    if (!rows.some(({ id }) => fileOf(id) === file)) problems.add(file, 'no row of books.csv has this id');
  }

  const placements: Placement[] = [];
  const books = rows.map(({ where, ...details }) => {
    const book: Book = { ...details, lessons: [] };
    if (book.id.includes('-')) problems.add(where, `a book's id has no hyphen, but this is "${book.id}"`);
    const entries = readTable(folder, fileOf(book.id), { required: ['lesson', 'verb'] });
    if (entries.length === 0) problems.add(where, `${fileOf(book.id)} lists no verb`);
    for (const entry of entries) {
      if (/^\d{1,4}([/-])\d\d?\1\d{2,4}/.test(entry.lesson)) {
        problems.add(
          entry.where,
          `the lesson "${entry.lesson}" looks like a date. Format the column as text`,
        );
      }
      const lessonId = `${book.id}-${entry.lesson}`;
      if (!book.lessons.includes(lessonId)) book.lessons.push(lessonId);
      placements.push({ book, lessonId, verbId: entry.verb, where: entry.where });
    }
    return book;
  });

  const lessonOrder = books.flatMap((book) => book.lessons);
  placements.sort((a, b) => lessonOrder.indexOf(a.lessonId) - lessonOrder.indexOf(b.lessonId));
  return { books, placements };
}
