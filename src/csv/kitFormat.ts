import type { CsvFormat } from './csvColumns';

export type KitField =
  | 'name'
  | 'grade'
  | 'scale'
  | 'series'
  | 'price'
  | 'currency'
  | 'purchaseDate'
  | 'status'
  | 'started'
  | 'completed'
  | 'quantity'
  | 'notes';

export const KIT_CSV_FORMAT: CsvFormat<KitField> = {
  titleFields: ['name'],
  headersByField: {
    name: [
      'Name',
      'Kit name',
      'Title',
      'Kit',
      'Model name',
      'Model kit',
      'Product name',
      'Item name',
      'Model',
      'Product',
      'Item',
      '商品名',
      'キット名',
      '名前',
    ],
    grade: ['Grade', 'Kit grade', 'グレード'],
    scale: ['Scale', 'スケール'],
    series: ['Series', 'Topic', 'Franchise', 'Anime', 'シリーズ', '作品'],
    price: [
      'Price',
      'Purchase price',
      'Price paid',
      'Cost',
      'Paid',
      'Unit price',
      '価格',
      '購入価格',
    ],
    currency: ['Currency'],
    purchaseDate: [
      'Purchase date',
      'Bought on',
      'Date purchased',
      'Date bought',
      'Date of purchase',
      'Purchased on',
      'Date acquired',
      'Purchased',
      'Bought',
      'Acquired',
      'Date',
      '購入日',
    ],
    status: ['Status', 'Build status', 'State', 'Progress', '状態'],
    started: ['Started', 'Start date', 'Started on', 'Date started', 'Started date'],
    completed: [
      'Completed',
      'Finished',
      'Built',
      'Completed on',
      'Completed date',
      'Completion date',
      'Date completed',
      'Finished on',
      'Finish date',
      'Date finished',
      'Date built',
      '完成日',
    ],
    quantity: ['Quantity', 'Qty', 'Count', '個数'],
    notes: ['Notes', 'Note', 'Comments', 'Comment', 'Remarks', 'Memo', 'メモ', '備考'],
  },
};
