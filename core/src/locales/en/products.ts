export default {
  products: {
    title: 'Products',
    listTitle: 'Rentals and goods',
    add: 'Add a product',
    name: 'Name',
    price: 'Price',
    empty: 'No products yet',
    hint: 'Racket rental, balls or water. Staff add them to a booking, or sell them from the calendar.',
    delete: 'Delete',
    deleteTitle: 'Stop selling this?',
    soldHint: "What is already sold doesn't change.",
    packages: {
      title: 'Credit packs',
      add: 'Add a pack',
      amount: 'The customer pays',
      bonus: 'Bonus',
      empty: 'No packs yet',
      hint: 'A customer pays ahead and spends it on courts and products. Add a pack, with or without a bonus, to start selling credit.',
    },
  },
  sales: {
    sell: 'Sell',
    recent: 'Recent',
    empty: 'Nothing sold yet',
    chooseProduct: 'Choose a product',
    chooseCustomer: 'Choose a customer',
    removeCustomer: 'Sell without a name',
    walkIn: 'Walk-in',
    sold: 'Sold for {{amountTetri, price}}',
    cancel: 'Cancel the sale',
    cancelTitle: 'Cancel this sale?',
    keep: 'Keep the sale',
  },
  effects: {
    saleCancelled: 'Cancels the sale of {{startsAt, dateAndTime}}',
  },
  errors: {
    product_name_taken: 'Another product has this name.',
    credit_package_amount_taken: 'Another pack has this price.',
    offering_limit_reached: 'This list holds at most {{limit}}. Delete one first.',
    products_not_editable: "Products go only on a confirmed court booking that wasn't missed.",
    sale_paid_in_full: 'A sale is paid in full. For another amount, undo it and sell again.',
  },
  messages: {
    bookings: {
      productsChanged: {
        title: 'Products on your booking: {{productTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
};
