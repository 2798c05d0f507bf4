export const FACILITIES_CRITERIA = {
  cleaner: {
    requirements: [
      {
        en: 'Clean offices, kitchens and restrooms from a checklist',
        es: 'Limpiar oficinas, cocinas y baños siguiendo una lista',
      },
      {
        en: 'Use cleaning products as their labels say',
        es: 'Usar los productos de limpieza como indica su etiqueta',
      },
      { en: 'Wear closed-toe, non-slip shoes', es: 'Usar zapatos cerrados y antideslizantes' },
    ],
    minDocumentCount: 0,
    documentHint: {
      en: 'A reference from an employer or a client helps.',
      es: 'Ayuda una referencia de un empleador o cliente.',
    },
    questions: [
      {
        id: 'commercial_cleaning',
        text: {
          en: 'Have you cleaned offices or stores as a job?',
          es: '¿Has trabajado limpiando oficinas o tiendas?',
        },
      },
      {
        id: 'chemical_safety',
        text: {
          en: 'Do you know which cleaning products must never be mixed?',
          es: '¿Sabes qué productos de limpieza nunca se deben mezclar?',
        },
      },
      {
        id: 'unsupervised_work',
        text: {
          en: 'Have you worked without a supervisor on site?',
          es: '¿Has trabajado sin un supervisor presente?',
        },
      },
    ],
  },
  housekeeping: {
    requirements: [
      {
        en: 'Turn over a guest room in about 30 minutes',
        es: 'Dejar lista una habitación en unos 30 minutos',
      },
      {
        en: 'Make beds and push a loaded linen cart',
        es: 'Tender camas y empujar un carrito cargado de ropa de cama',
      },
      {
        en: "Respect guests' privacy and belongings",
        es: 'Respetar la privacidad y las pertenencias de los huéspedes',
      },
    ],
    minDocumentCount: 0,
    documentHint: {
      en: 'A résumé or a reference from a hotel helps.',
      es: 'Ayuda un currículum o una referencia de un hotel.',
    },
    questions: [
      {
        id: 'hotel_experience',
        text: {
          en: 'Have you cleaned rooms in a hotel or care home?',
          es: '¿Has limpiado habitaciones en un hotel o una residencia?',
        },
      },
      {
        id: 'room_quota',
        text: {
          en: 'Have you cleaned 12 or more rooms in one shift?',
          es: '¿Has limpiado 12 habitaciones o más en un turno?',
        },
      },
      {
        id: 'commercial_laundry',
        text: {
          en: 'Have you used commercial laundry machines?',
          es: '¿Has usado lavadoras y secadoras industriales?',
        },
      },
    ],
  },
  janitorial: {
    requirements: [
      {
        en: 'Care for floors, empty trash and restock supplies',
        es: 'Limpiar pisos, sacar la basura y reponer suministros',
      },
      {
        en: 'Clean up spills safely and report damage',
        es: 'Limpiar derrames de forma segura y reportar daños',
      },
      { en: 'Lift up to 40 lb', es: 'Levantar hasta 40 lb' },
    ],
    minDocumentCount: 0,
    documentHint: {
      en: 'A safety training certificate or a work reference helps.',
      es: 'Ayuda un certificado de seguridad o una referencia de trabajo.',
    },
    questions: [
      {
        id: 'building_experience',
        text: {
          en: 'Have you been a janitor in a school or large building?',
          es: '¿Has sido conserje en una escuela o un edificio grande?',
        },
      },
      {
        id: 'floor_machines',
        text: {
          en: 'Have you run a floor buffer or scrubber?',
          es: '¿Has usado una pulidora o lavadora de pisos?',
        },
      },
      {
        id: 'biohazard_training',
        text: {
          en: 'Have you been trained to clean up blood or body fluids?',
          es: '¿Te han capacitado para limpiar sangre o fluidos corporales?',
        },
      },
    ],
  },
};
