import {useCallback, useMemo, useState} from 'react';

/** Omits the lines of collapsed sections from the estimate's `rows`. `toggleAll` is null with fewer than two sections. */
const useCollapsedSections = rows => {
  const [collapsedSections, setCollapsedSections] = useState([]);
  const toggleSection = useCallback(
    section =>
      setCollapsedSections(current =>
        current.includes(section)
          ? current.filter(name => name !== section)
          : [...current, section],
      ),
    [],
  );

  return useMemo(() => {
    const sections = rows
      .filter(row => row.type === 'section')
      .map(row => row.section);
    // Lines without a section row stay visible, because nothing would expand them.
    const isCollapsed = section =>
      sections.length > 0 && collapsedSections.includes(section);
    const areAllCollapsed = sections.every(isCollapsed);
    return {
      visibleRows: rows.filter(
        row => row.type === 'section' || !isCollapsed(row.section),
      ),
      isCollapsed,
      areAllCollapsed,
      toggleSection,
      toggleAll:
        sections.length > 1
          ? () => setCollapsedSections(areAllCollapsed ? [] : sections)
          : null,
    };
  }, [collapsedSections, rows, toggleSection]);
};

export default useCollapsedSections;
